import { mdiAccountOutline, mdiCogOutline, mdiCrownOutline, mdiFlagOutline } from '@mdi/js';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useCatchText } from '@/locales/catches';
import { useProfile } from '@/store/session';

/** The avatar in the Logbook's header, and where it leads. */
export function AccountMenu(): ReactElement {
  const t = useCatchText();
  const profile = useProfile();
  const [open, setOpen] = useState(false);
  const goTo = (path: string) => (): void => {
    setOpen(false);
    router.push(path);
  };
  if (!profile) return <IconButton icon={mdiCogOutline} label={t('settings')} onPress={goTo('/settings')} />;
  return (
    <>
      <Touchable aria-label={t('account')} onPress={() => setOpen(true)} style={styles.avatar}>
        <Avatar angler={profile} />
      </Touchable>
      <Sheet open={open} onClose={() => setOpen(false)} title={profile.displayName}>
        <Panel rows>
          <ListRow icon={mdiAccountOutline} title={t('myProfile')} onPress={goTo(`/angler/${profile.id}`)} />
          <ListRow icon={mdiCrownOutline} title={t('pro')} onPress={goTo('/pro')} />
          <ListRow icon={mdiCogOutline} title={t('settings')} onPress={goTo('/settings')} />
          {profile.role === 'moderator' && (
            <ListRow icon={mdiFlagOutline} title={t('reports')} onPress={goTo('/moderation')} />
          )}
        </Panel>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
