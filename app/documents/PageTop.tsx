import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSize } from '@/components/common/useSize';

interface PageTopProps {
  uri: string;
  onError(): void;
}

/** Fills its parent with a picture. A tall one loses its foot, since a page is known by its top. */
export function PageTop({ uri, onError }: PageTopProps): ReactNode {
  const [frame, onLayout] = useSize();
  const [measured, setMeasured] = useState<{ uri: string; tallness: number }>();
  const fail = useEffectEvent(onError);
  useEffect(() => {
    let wanted = true;
    // A phone reads only the file's header for this.
    Image.getSize(
      uri,
      (width, height) => wanted && setMeasured({ uri, tallness: height / Math.max(width, 1) }),
      () => wanted && fail(),
    );
    return () => {
      wanted = false;
    };
  }, [uri]);
  return (
    <View onLayout={onLayout} style={styles.frame}>
      {measured?.uri === uri && frame.width > 0 && (
        <Image
          source={{ uri }}
          // Android then decodes a photograph at the size that is shown.
          resizeMethod="resize"
          onError={onError}
          style={{ height: Math.max(frame.height, frame.width * measured.tallness) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
});
