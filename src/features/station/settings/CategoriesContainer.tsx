import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Inline } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { useCommand } from '../../../context/useCommand';
import { fold } from '../../../domain/text';
import { t } from '../../../i18n';
import { categoryText } from '../../../i18n/categoryText';
import { saveSettings } from '../../../services/station/settings';

interface Removed {
  name: string;
  place: number;
}

/** A tap removes a category, and each one removed can be put back in its place while Settings is open. */
export function CategoriesContainer({ names }: { names: readonly string[] }): ReactElement {
  const save = useCommand(saveSettings);
  const [removed, setRemoved] = useState<Removed[]>([]);
  const stillGone = removed.filter(({ name }) => !names.some((listed) => fold(listed) === fold(name)));
  const remove = (name: string, place: number): void =>
    save.run({ expenseCategories: names.filter((each) => each !== name) }, () =>
      setRemoved([{ name, place }, ...stillGone]),
    );
  const putBack = ({ name, place }: Removed): void =>
    save.run({ expenseCategories: [...names.slice(0, place), name, ...names.slice(place)] });
  return (
    <Card>
      <Inline wrap>
        {names.map((name, place) => (
          <Button
            key={name}
            label={categoryText(name)}
            spoken={t('station.settings.removeCategory', { name: categoryText(name) })}
            icon="x"
            tone="quiet"
            disabled={names.length === 1}
            busy={save.busy}
            onPress={() => remove(name, place)}
          />
        ))}
      </Inline>
      {stillGone.map((each) => (
        <Notice
          key={each.name}
          tone="quiet"
          text={t('station.settings.removedCategory', { name: categoryText(each.name) })}
        >
          <Button
            label={t('station.settings.putBack')}
            spoken={t('station.settings.putBackCategory', { name: categoryText(each.name) })}
            kind="plain"
            busy={save.busy}
            onPress={() => putBack(each)}
            testID="category-undo"
          />
        </Notice>
      ))}
      <Notice text={save.error} />
    </Card>
  );
}
