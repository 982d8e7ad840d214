import { WebView } from 'react-native-webview';
import { sealHtml } from '../sealHtml';
import type { DeviceViews } from '../types';
import { fill } from './fill';

/** The address of a document that is given as text. */
const OWN_ADDRESS = 'about:blank';

export const HtmlView: DeviceViews['Html'] = ({ html, label, onLink }) => (
  <WebView
    source={{ html: sealHtml(html) }}
    accessibilityLabel={label}
    javaScriptEnabled={false}
    domStorageEnabled={false}
    incognito
    // The document's font sizes already include the system's scale, which only Android would apply again.
    textZoom={100}
    allowsLinkPreview={false}
    onOpenWindow={({ nativeEvent }) => onLink(nativeEvent.targetUrl)}
    // The library itself opens any address that is not on this list, without asking the handler below.
    originWhitelist={['*']}
    onShouldStartLoadWithRequest={({ url }) => {
      if (url === OWN_ADDRESS) return true;
      onLink(url);
      return false;
    }}
    containerStyle={fill}
    style={fill}
  />
);
