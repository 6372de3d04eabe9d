import type { PhotoSize } from '@petri/contract/media';
import { Image, type ImageContentFit } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { colors } from '@/constants/theme';
import { reportError } from '@/services/crashReports';
import type { DraftPhoto } from '@/services/drafts/draftFormat';
import { photoFolder } from '@/services/photos/photoFolder';
import { useAccountId } from '@/store/session';

interface Props {
  photo: DraftPhoto;
  size: PhotoSize;
  label?: string;
  contentFit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
}

function useFileUri(file: string | null): string | null {
  const accountId = useAccountId();
  const [shown, setShown] = useState<{ file: string; uri: string }>();
  useEffect(() => {
    if (!file || !accountId) return;
    let wanted = true;
    let objectUrl: string | undefined;
    photoFolder(accountId)
      .read(file)
      .then((data) => {
        if (!data || !wanted) return;
        setShown({ file, uri: 'uri' in data ? data.uri : (objectUrl = URL.createObjectURL(data)) });
      }, reportError);
    return () => {
      wanted = false;
      if (objectUrl) URL.revokeObjectURL(objectUrl);
    };
  }, [file, accountId]);
  return shown?.file === file ? shown.uri : null;
}

/** A catch's photo: from this device while it has the file, else from the server. */
export function CatchPhoto({ photo, ...picture }: Props): ReactElement {
  const uri = useFileUri(photo.file);
  if (!photo.file && photo.key) return <Photo photoKey={photo.key} {...picture} />;
  const { label, contentFit = 'cover', style } = picture;
  return (
    <View
      style={[styles.frame, style]}
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : {})}
    >
      {uri && (
        <Image
          source={{ uri }}
          alt=""
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { backgroundColor: colors.field, overflow: 'hidden' } });
