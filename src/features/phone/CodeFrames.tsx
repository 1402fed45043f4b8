import { useKeepAwake } from 'expo-keep-awake';
import encodeQR from 'qr';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { framesOf } from '../../services/phone/wire/frames';

const FRAME_MS = 400;
/** The first frame stays up to this much longer, so that a slow reader cannot keep in step and miss one for ever. */
const DRIFT_MS = 200;
const QUIET_MODULES = 4;
const LARGEST = 440;
/** What a dialog takes around the square. */
const AROUND = { width: 58, height: 330 };

/** One path, with a stroke for each row of dark modules. */
function drawingOf(frame: string): { modules: number; path: string } {
  const rows = encodeQR(frame, 'raw', { ecc: 'medium', border: QUIET_MODULES });
  const strokes = rows.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map(
      ({ index, 0: run }) => `M${index} ${y + 0.5}h${run.length}`,
    ),
  );
  return { modules: rows.length, path: strokes.join('') };
}

/** A code as QR codes that take turns. It is black on white in the dark too, as a reader expects. */
export function CodeFrames({ code, frameLength }: { code: string; frameLength: number }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const frames = useMemo(() => framesOf(code, frameLength), [code, frameLength]);
  const [turn, setTurn] = useState(0);
  const at = turn % frames.length;
  useEffect(() => {
    if (frames.length === 1) return;
    const timer = setTimeout(() => setTurn(turn + 1), FRAME_MS + (at === 0 ? Math.random() * DRIFT_MS : 0));
    return () => clearTimeout(timer);
  }, [frames, turn, at]);
  const { modules, path } = useMemo(() => drawingOf(frames[at] ?? ''), [frames, at]);
  const { width, height } = useWindowDimensions();
  const side = Math.max(200, Math.min(LARGEST, width - AROUND.width, height - AROUND.height));
  return (
    <Stack gap="xs" style={{ alignItems: 'center' }}>
      <View
        accessible
        role="img"
        aria-label={t('phone.code.label')}
        style={{ width: side, height: side, backgroundColor: '#FFFFFF' }}
        testID="code-frame"
      >
        <Svg width={side} height={side} viewBox={`0 0 ${modules} ${modules}`}>
          <Path d={path} stroke="#000000" strokeWidth={1} />
        </Svg>
      </View>
      {frames.length > 1 && (
        <Text look="caption" tone="quiet" style={{ fontVariant: ['tabular-nums'] }}>
          {t('phone.code.part', { number: at + 1, total: frames.length })}
        </Text>
      )}
    </Stack>
  );
}
