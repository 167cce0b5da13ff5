import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Puts a title of the screen's own in its header. */
export function useTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
