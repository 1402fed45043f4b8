import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Rows, Section } from '../../../components/Card';
import { Inline } from '../../../components/Layout';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useLive } from '../../../context/useLive';
import { t } from '../../../i18n';
import { timeText } from '../../../i18n/format';
import { phoneStatus } from '../../../services/phone/status';
import type { ProfileCard } from '../../../services/station/station';
import { PairingCode, RegularsCode, UnpairDialog } from '../lazyParts';

type Open = 'pairing' | 'regulars' | { linkId: string };

/** For a saved profile. An owner who drives has the tablet, so it shows for drivers only. */
export function DriverPhones({ profile }: { profile: ProfileCard }): ReactElement | null {
  const phones = useLive(phoneStatus).data?.phones.filter(({ driverId }) => driverId === profile.id);
  const [open, setOpen] = useState<Open>();
  const drives = profile.role === 'driver' && profile.active;
  if (!phones || (!drives && phones.length === 0)) return null;
  const onClose = (): void => setOpen(undefined);
  return (
    <Section title={t('phone.pairing.title')}>
      {phones.length === 0 ? (
        <Text tone="quiet">{t('phone.pairing.about')}</Text>
      ) : (
        <Rows>
          {[...phones].reverse().map(({ id, pairedAt }, at) => (
            <Row
              key={id}
              icon="smartphone"
              title={t('phone.pairing.pairedAt', { time: timeText(pairedAt) })}
              detail={t(at === 0 ? 'phone.pairing.newest' : 'phone.pairing.older')}
            >
              <Button
                label={t('phone.pairing.remove')}
                kind="plain"
                tone="danger"
                onPress={() => setOpen({ linkId: id })}
                testID="phone-remove"
              />
            </Row>
          ))}
        </Rows>
      )}
      {drives && (
        <Inline wrap>
          <Button
            label={t(phones.length === 0 ? 'phone.pairing.pair' : 'phone.pairing.pairAnother')}
            icon="smartphone"
            fill
            onPress={() => setOpen('pairing')}
            testID="phone-pair"
          />
          {phones.length > 0 && (
            <Button
              label={t('phone.pairing.regulars')}
              icon="users"
              fill
              onPress={() => setOpen('regulars')}
              testID="phone-regulars"
            />
          )}
        </Inline>
      )}
      {open === 'pairing' && <PairingCode driver={profile} onClose={onClose} />}
      {open === 'regulars' && <RegularsCode driver={profile} onClose={onClose} />}
      {typeof open === 'object' && <UnpairDialog {...open} onClose={onClose} />}
    </Section>
  );
}
