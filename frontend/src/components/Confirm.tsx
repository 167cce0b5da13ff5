import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { Button } from './Button';
import { Heading, Text } from './Text';

export interface Question {
  title: string;
  body?: string;
  /** The confirming button's label. */
  yes: string;
  danger?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

/** Asks in a dialog, and resolves to the answer. */
export const useConfirm = (): Confirm => useContext(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<(Question & { resolve(answer: boolean): void })[]>([]);
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setQueue((waiting) => [...waiting, { ...question, resolve }])),
    [],
  );
  const [asked] = queue;
  const answer = (yes: boolean): void => {
    setQueue((waiting) => waiting.filter((question) => question !== asked));
    asked?.resolve(yes);
  };
  return (
    <ConfirmContext.Provider value={confirm}>
      {children}
      {asked && (
        <Modal transparent statusBarTranslucent aria-label={asked.title} onRequestClose={() => answer(false)}>
          <View className="flex-1 items-center justify-center bg-black/50 p-6">
            <View className="w-full max-w-md shrink gap-3 rounded-sheet bg-white p-5">
              <Heading>{asked.title}</Heading>
              {asked.body ? (
                <ScrollView>
                  <Text>{asked.body}</Text>
                </ScrollView>
              ) : null}
              <View className="mt-2 flex-row flex-wrap gap-3">
                <Button
                  kind="outline"
                  label={t('common.cancel')}
                  onPress={() => answer(false)}
                  className="max-w-full grow"
                />
                <Button
                  kind={asked.danger ? 'danger' : 'primary'}
                  label={asked.yes}
                  onPress={() => answer(true)}
                  className="max-w-full grow-[2]"
                />
              </View>
            </View>
          </View>
        </Modal>
      )}
    </ConfirmContext.Provider>
  );
}
