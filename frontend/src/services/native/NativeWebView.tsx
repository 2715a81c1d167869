import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { colors } from '@/theme/tokens';

import type { WebViewProps } from '../types';

export function NativeWebView({ url, title, onMessage, onError, style }: WebViewProps) {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ uri: url }}
      // The library hands a link to any other origin to the system browser.
      originWhitelist={[new URL(url).origin]}
      onMessage={(event) => onMessage?.(event.nativeEvent.data)}
      onError={onError}
      onHttpError={onError}
      // The system ends the page's process when memory is short, which leaves the view blank.
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      // Android would apply the system's text size to the text layer of a PDF but not to its page.
      textZoom={100}
      containerStyle={style}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: colors.background } });
