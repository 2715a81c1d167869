import type { WebViewProps } from '@/services/types';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

export function BrowserWebView({ url, title, onMessage, style }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<unknown>) {
      if (source === frameRef.current?.contentWindow && typeof data === 'string') {
        onMessage?.(data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe ref={frameRef} src={url} title={title} style={{ flex: 1, border: 'none' }} />
    </View>
  );
}
