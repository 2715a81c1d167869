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
      containerStyle={style}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: colors.background } });
