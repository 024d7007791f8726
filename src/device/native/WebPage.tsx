import { useEffect } from 'react';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../types';

// WebView passes a URL outside `originWhitelist` to `Linking.openURL`, which
// would let a page launch other apps. With '*', `isRequestAllowed` decides.
const ALL_ORIGINS = ['*'];

function isHttpUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

function isRequestAllowed(request: { url: string; isTopFrame: boolean }) {
  // iOS also asks about iframes, which start at about:blank or about:srcdoc.
  const isInlineFrame = !request.isTopFrame && request.url.startsWith('about:');
  return isHttpUrl(request.url) || isInlineFrame;
}

export function WebPage({ url, onLoad, onError }: WebPageProps) {
  // Android skips `onShouldStartLoadWithRequest` for the initial URL.
  const isUrlAllowed = isHttpUrl(url);

  useEffect(() => {
    if (!isUrlAllowed) {
      onError();
    }
  }, [isUrlAllowed, onError]);

  if (!isUrlAllowed) {
    return null;
  }
  return (
    <WebView
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isRequestAllowed}
      // On Android a target="_blank" window would bypass `isRequestAllowed`.
      setSupportMultipleWindows={false}
      // The camera and microphone keys in Info.plist would enable `getUserMedia`.
      mediaCapturePermissionGrantType="deny"
      onLoad={onLoad}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
