import type { ReactNode } from 'react';

export function ChangePreview(_props: { entries: import('@aquafarm/domain').Entry[] }): ReactNode {
  return null;
}
