import { useEffect, useEffectEvent, useState } from 'react';
import { sealHtml } from '../../../frontend/src/services/device/sealHtml';
import type { DeviceViews } from '../../../frontend/src/services/device/types';
import { fill } from './fill';

export const HtmlView: DeviceViews['Html'] = ({ html, label, onLink }) => {
  const [page, setPage] = useState<Document | null>(null);
  const handOut = useEffectEvent(onLink);

  useEffect(() => {
    page?.querySelectorAll('a').forEach((link) => {
      link.onclick = (event) => {
        event.preventDefault();
        handOut(link.href);
      };
    });
  }, [page]);

  return (
    <iframe
      title={label}
      // Without allow-scripts, sharing the origin only lets this page hear the taps on links.
      sandbox="allow-same-origin"
      srcDoc={sealHtml(html)}
      onLoad={(event) => setPage(event.currentTarget.contentDocument)}
      style={fill}
    />
  );
};
