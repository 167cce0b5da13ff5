import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Heading } from './Text';

interface SheetProps {
  title: string;
  onClose(): void;
  /** No side padding, for ActionRows. */
  flush?: boolean;
  children: ReactNode;
}

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, flush, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 justify-end bg-black/50">
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="min-h-16 flex-1" />
        <View
          className="w-full max-w-3xl shrink self-center rounded-t-sheet bg-white"
          style={{ paddingBottom: bottom }}
        >
          <View className="flex-row items-center py-2 pl-4 pr-2">
            <Heading className="flex-1">{title}</Heading>
            <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className={flush ? 'pb-2' : 'gap-3 px-4 pb-4'}>{children}</View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
