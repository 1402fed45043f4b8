import { useState, type ReactElement } from 'react';

import { useGo } from '../../../context/navigation';
import { useGateAction } from '../../../context/useCommand';
import type { Sheet } from '../../../domain/customers/import/sheet';
import { t } from '../../../i18n';
import { pickFile } from '../../../native/pickFile';
import type { FileSource } from '../../../services/devices';
import { closing } from '../../../services/files';
import { ImportStartScreen } from './ImportStartScreen';
import { PastImports } from './PastImports';
import { PreviewContainer } from './PreviewContainer';

/** Undefined when the user backed out of the picker. */
async function readList(from: string | Promise<FileSource | undefined>): Promise<Sheet[] | undefined> {
  const { readListFile, readListText } = await import('../../../services/customers/import/readList');
  if (typeof from === 'string') return readListText(from);
  const source = await from;
  return source && closing(source, readListFile);
}

export function ImportContainer(): ReactElement {
  const go = useGo();
  const [pasted, setPasted] = useState('');
  const [sheets, setSheets] = useState<Sheet[]>();
  const [added, setAdded] = useState<number>();
  const reading = useGateAction((_gate, from: Parameters<typeof readList>[0]) => readList(from), {
    faultText: t('customers.import.unreadable'),
  });
  const read = (from: Parameters<typeof readList>[0]): void => {
    setAdded(undefined);
    reading.run(from, setSheets);
  };
  // The reading starts only once there is a file, as a browser may never report that its picker was closed.
  const pick = (): void => {
    const picking = pickFile();
    void Promise.allSettled([picking]).then(() => read(picking));
  };

  if (sheets) {
    const finish = (count: number): void => {
      setAdded(count);
      setPasted('');
      setSheets(undefined);
    };
    return <PreviewContainer sheets={sheets} onImported={finish} onCancel={() => setSheets(undefined)} />;
  }
  return (
    <ImportStartScreen
      pasted={pasted}
      onPaste={setPasted}
      reading={reading}
      added={added}
      onPick={pick}
      onReadPasted={() => read(pasted)}
      onSeeCustomers={() => go.to('Customers')}
    >
      <PastImports onUndone={() => setAdded(undefined)} />
    </ImportStartScreen>
  );
}
