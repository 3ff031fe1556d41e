// What both this phone and the book have changed, each with a choice of side.
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import {ChoiceField} from '../ChoiceField';
import {PillButton} from '../PillButton';
import {conflictLines, subjectOf} from './changeText';

const SHOWN_AT_ONCE = 20;
const SIDES = ['phone', 'book'];

/** `onChoose` gets sides by the conflicts' keys. */
export const ConflictList = ({conflicts, onChoose}) => {
  const {t} = useTranslation();
  const [shownCount, setShownCount] = useState(SHOWN_AT_ONCE);
  const optionsOf = sides =>
    sides.map(value => ({value, label: t(`addressBook.plan.sides.${value}`)}));
  const chooseFor = some => side =>
    onChoose(Object.fromEntries(some.map(({key}) => [key, side])));

  return (
    <>
      <Text variant="titleSmall" role="heading">
        {t('addressBook.plan.conflictCount', {count: conflicts.length})}
      </Text>
      {conflicts.length > 1 && (
        <ChoiceField
          label={t('addressBook.plan.forAll')}
          value={SIDES.find(one => conflicts.every(({side}) => side === one))}
          options={optionsOf(SIDES)}
          onChange={chooseFor(conflicts)}
        />
      )}
      {conflicts.slice(0, shownCount).map(conflict => (
        <ChoiceField
          key={conflict.key}
          label={subjectOf(t, conflict)}
          hint={conflictLines(t, conflict)}
          value={conflict.side}
          // With no past in common, they may be two sites at one private address.
          options={optionsOf(
            conflict.kind === 'addedOnBoth' ? [...SIDES, 'both'] : SIDES,
          )}
          onChange={chooseFor([conflict])}
        />
      ))}
      {conflicts.length > shownCount && (
        <PillButton
          mode="text"
          label={t('addressBook.plan.showMore')}
          onPress={() => setShownCount(shownCount + SHOWN_AT_ONCE)}
        />
      )}
    </>
  );
};
