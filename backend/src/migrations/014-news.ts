import { holdsFiles, is, isToolEnabled, memberKey, rowRules } from './rules';

export const news = `
CREATE TABLE news_posts (
  id uuid PRIMARY KEY,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  service_id uuid NOT NULL,
  title text NOT NULL,
  body_html text NOT NULL,
  image_path text,
  visibility text NOT NULL CHECK (visibility IN ('members', 'relatives')),
  author_id uuid NOT NULL,
  author_name text NOT NULL,
  published_at timestamptz NOT NULL,
  version integer NOT NULL DEFAULT 1,
  ${memberKey('author_id')}
);
CREATE INDEX ON news_posts (service_id, sequence);

${rowRules('news_posts', {
  read: `${is('member')} OR visibility = 'relatives' AND ${is('relative')}`,
  write: is('staff'),
})};
${holdsFiles('news_posts', ['image_path'], isToolEnabled('news'))};
`;
