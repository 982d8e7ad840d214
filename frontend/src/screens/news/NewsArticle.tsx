import { isAllowedLink, type NewsPost } from '@dagsro/contract';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { showToast } from '../../components/Toasts';
import { useDevice } from '../../contexts/device';
import type { Colors } from '../../theme/colors';
import { space, typeScale } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { escapeHtml } from './editor/markup';

/** The view loads nothing, so it uses the system's typeface instead of the app's. */
function buildStyleSheet(colors: Colors, scale: number): string {
  return `
    html { background: ${colors.card}; -webkit-text-size-adjust: none; }
    body { margin: ${space.lg}px; color: ${colors.text}; overflow-wrap: break-word;
      font: ${typeScale.body.size * scale}px/1.5 system-ui, sans-serif; }
    h1 { margin: 0; font-size: ${typeScale.title.size * scale}px; line-height: 1.25; }
    h2 { margin: 1.2em 0 0; font-size: ${typeScale.heading.size * scale}px; line-height: 1.3; }
    p, ul, ol { margin: 0.6em 0; }
    ul, ol { padding-left: 1.8em; }
    a { color: ${colors.primary}; font-weight: 600; }
    .byline { margin: 0.3em 0 1.2em; color: ${colors.secondary}; font-size: ${typeScale.small.size * scale}px; }`;
}

/** Fills its parent with a scrollable article. `bodyHtml` must come from the server or the editor. */
export function NewsArticle({
  title,
  bodyHtml,
  byline,
}: Pick<NewsPost, 'title' | 'bodyHtml'> & { byline: string }) {
  const { t, i18n } = useTranslation();
  const { Html } = useDevice().views;
  const { colors, totalTextScale } = useTheme();
  const html = `
    <html lang="${i18n.language}">
    <meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title><style>${buildStyleSheet(colors, totalTextScale)}</style>
    <h1>${escapeHtml(title)}</h1><p class="byline">${escapeHtml(byline)}</p>${bodyHtml}`;

  function openLink(url: string): void {
    if (!isAllowedLink(url)) return;
    Linking.openURL(url).catch(() => showToast({ tone: 'error', text: t('news.linkFailed') }));
  }

  return (
    <View style={styles.article}>
      <Html html={html} label={title} onLink={openLink} />
    </View>
  );
}

const styles = StyleSheet.create({ article: { flex: 1 } });
