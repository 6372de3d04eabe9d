import { mdiClose, mdiImageOutline, mdiSend } from '@mdi/js';
import { chatMessageInput, type ChatMessageInput } from '@petri/contract/chat';
import { readRuleMessage } from '@petri/contract/language';
import type { Author } from '@petri/contract/profile';
import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View, type TextInput } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { FieldError, TextField } from '@/components/ui/TextField';
import { colors, radius, space } from '@/constants/theme';
import { useFellowMembers } from '@/hooks/clubs';
import { useUnsentForm } from '@/hooks/unsentForm';
import { useChatText } from '@/locales/chat';
import { useCommonText } from '@/locales/common';
import { errorText } from '@/services/errorText';
import type { CompressedPhoto } from '@/services/photos/photoTypes';
import { photoProblemText, pickPhoto, uploadPhoto } from '@/services/photos/singlePhoto';
import { randomId } from '@/services/randomId';
import { useLanguage } from '@/store/preferences';
import { MemberChoices } from './MemberChoices';

const openMention = /(^|\s)@([^\s@]{0,30})$/;

interface Props {
  groupId: string;
  onSend: (message: ChatMessageInput) => void;
}

export function Composer({ groupId, onSend }: Props): ReactElement {
  const t = useChatText();
  const common = useCommonText();
  const language = useLanguage();
  const field = useRef<TextInput>(null);
  const form = useForm<{ text: string; mentioned: Author[] }>({ defaultValues: { text: '', mentioned: [] } });
  const unsent = useUnsentForm(`chat:${groupId}`, form);
  const [text, mentioned] = useWatch({ control: form.control, name: ['text', 'mentioned'] });
  const setText = (next: string): void => form.setValue('text', next, { shouldDirty: true });
  const [photo, setPhoto] = useState<CompressedPhoto | null>(null);
  const [problem, setProblem] = useState<string>();
  const [isUploading, setUploading] = useState(false);
  const suggestions = useFellowMembers(groupId, openMention.exec(text)?.[2]);
  const showProblem = (error: unknown): void => setProblem(photoProblemText(error) ?? errorText(error));

  function mention(member: Author): void {
    setText(text.replace(openMention, (_, before: string) => `${before}@${member.displayName} `));
    form.setValue('mentioned', [...mentioned.filter(({ id }) => id !== member.id), member]);
    field.current?.focus();
  }

  async function send(): Promise<void> {
    setUploading(photo !== null);
    const photoKey = photo && (await uploadPhoto(photo).finally(() => setUploading(false)));
    const mentionIds = mentioned.filter((it) => text.includes(`@${it.displayName}`)).map(({ id }) => id);
    const { data, error } = chatMessageInput.safeParse({
      id: randomId(),
      groupId,
      text,
      photoKey,
      mentionIds,
    });
    setProblem(error?.issues[0] && readRuleMessage(error.issues[0].message, language));
    if (!data) return;
    onSend(data);
    unsent.forget();
    setPhoto(null);
  }

  return (
    <View style={styles.bar}>
      <MemberChoices members={suggestions} onChoose={mention} />
      {photo && (
        <Row>
          <Image alt="" accessibilityLabel="" source={{ uri: photo.uri }} style={styles.preview} />
          <IconButton
            icon={mdiClose}
            label={t('removePhoto')}
            disabled={isUploading}
            onPress={() => setPhoto(null)}
          />
        </Row>
      )}
      <FieldError message={problem} />
      <Row gap="sm" style={styles.controls}>
        <IconButton
          icon={mdiImageOutline}
          label={t('addPhoto')}
          disabled={isUploading}
          onPress={() => void pickPhoto('gallery').then((picked) => setPhoto(picked ?? photo), showProblem)}
        />
        <View style={styles.field}>
          <TextField
            ref={field}
            label={t('message')}
            hideLabel
            placeholder={t('placeholder')}
            multiline
            readOnly={isUploading}
            value={text}
            onChangeText={setText}
          />
        </View>
        <IconButton
          icon={mdiSend}
          variant="solid"
          label={common('send')}
          disabled={isUploading || (!text.trim() && !photo)}
          onPress={() => void send().catch(showProblem)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  controls: { alignItems: 'flex-end', marginLeft: -space.between },
  preview: { width: 64, height: 64, borderRadius: radius.panel },
  field: { flex: 1 },
});
