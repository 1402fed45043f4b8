import { useContext, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Presence } from '../../../components/presence';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { useGo } from '../../../context/navigation';
import { useMay, useStation } from '../../../context/session';
import { themed, useColors } from '../../../design/theme';
import { radius, size, space, type Tone } from '../../../design/tokens';
import { useWindowSize } from '../../../design/windowSize';
import { t } from '../../../i18n';
import type { Progress } from '../../../services/backup/pace';
import {
  cancelJob,
  cancelJobs,
  handOver,
  JOB_SCREENS,
  updateJob,
  useJobs,
  useSaveWaits,
  type Job,
  type JobKind,
} from './jobs';
import { percentOf } from './percent';

function Running({ kind, progress }: { kind: JobKind; progress: Progress }): ReactElement {
  const styles = useStyles();
  const { wide } = useWindowSize();
  const name = t(`backup.work.name.${kind}`);
  const number = percentOf(kind, progress);
  const paused = useSaveWaits();
  const text = paused
    ? t(wide ? 'backup.work.paused' : 'backup.work.pausedShort')
    : wide
      ? t('backup.work.running', { name, number })
      : t('backup.percent', { number });
  return (
    <View style={[styles.sign, paused && styles.paused]} testID="work-sign">
      <Icon name={paused ? 'pause-circle' : 'refresh-cw'} tone={paused ? 'accent' : 'onBar'} size={16} />
      <Text look="caption" tone={paused ? 'accent' : 'onBar'} numberOfLines={1}>
        {text}
      </Text>
      <Tap
        label={t('backup.work.cancel', { name })}
        onPress={() => cancelJob(kind)}
        style={styles.cancel}
        testID="work-cancel"
      >
        <Icon name="x" tone={paused ? 'accent' : 'onBar'} size={18} />
      </Tap>
    </View>
  );
}

interface ChipProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

function Chip({ label, icon, tone, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Tap
      label={label}
      onPress={onPress}
      style={[styles.sign, styles.chip, { backgroundColor }]}
      testID="work-ready"
    >
      <Icon name={icon} tone={tone} size={18} />
      <View style={styles.words}>
        <Text look="caption" tone={tone} numberOfLines={2}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

function Ended({ kind, job }: { kind: JobKind; job: Job }): ReactElement {
  const go = useGo();
  const name = t(`backup.work.name.${kind}`);
  if (job.file && !job.handOverFailed)
    return (
      <Chip
        label={t('backup.work.ready', { name })}
        icon="share-2"
        tone="success"
        onPress={() => void handOver(kind)}
      />
    );
  const failed = job.failure !== undefined || job.handOverFailed;
  const open = (): void => {
    updateJob(kind, { unseen: false });
    go.to(JOB_SCREENS[kind] ?? 'Backup');
  };
  return (
    <Chip
      label={t(failed ? 'backup.work.failed' : 'backup.work.done', { name })}
      icon={failed ? 'alert-circle' : 'check-circle'}
      tone={failed ? 'danger' : 'success'}
      onPress={open}
    />
  );
}

function Sign(): ReactElement | null {
  const jobs = Object.entries(useJobs()) as [JobKind, Job | undefined][];
  const isOwner = useMay('manage');
  const running = jobs.filter(([, job]) => job?.progress);
  const [kind, job] = running.find(([, each]) => each?.progress?.stage !== 'waiting') ?? running[0] ?? [];
  if (kind && job?.progress) return <Running kind={kind} progress={job.progress} />;
  const [endedKind, ended] = jobs.find(([, each]) => each?.unseen || each?.file) ?? [];
  return isOwner && endedKind && ended ? <Ended kind={endedKind} job={ended} /> : null;
}

/** In every top bar: how far long work is, for anyone, and what it has made, for the owner. */
export function JobSign(): ReactElement | null {
  const gone = useStation().station === undefined;
  useEffect(() => void (gone && cancelJobs()), [gone]);
  return useContext(Presence) === 'shown' ? <Sign /> : null;
}

const useStyles = themed((colors) => ({
  sign: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
    paddingLeft: space.sm,
    borderRadius: radius.pill,
  },
  paused: { backgroundColor: colors.accentTint },
  chip: { paddingRight: space.md, maxWidth: '34%' },
  words: { flexShrink: 1 },
  cancel: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
}));
