import type { ScrollViewProps } from 'react-native';

export function useFocusInView(): ScrollViewProps {
  return {
    onLayout: () => {
      const focused = document.activeElement;
      if (focused?.tagName === 'INPUT') focused.scrollIntoView({ block: 'nearest' });
    },
  };
}
