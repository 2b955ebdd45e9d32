import { useState, type ReactNode } from 'react';
import { HeaderButton } from '../../../components/layout/ScreenHeader';
import { ExportSheet, type ExportSource } from './ExportSheet';

export function ExportButton(source: ExportSource): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderButton icon="share-outline" label="Export" onPress={() => setIsOpen(true)} />
      {isOpen && <ExportSheet {...source} onClose={() => setIsOpen(false)} />}
    </>
  );
}
