import {
  getMaxGroupsCount,
  GROUPS_COUNT_RANGE,
  POINTS_DRAW_RANGE,
  POINTS_WIN_RANGE,
  TEAM_COUNT_RANGE,
} from '@rondo/football-rules/tournament';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  CardList,
  Column,
  Field,
  Icon,
  Pressable,
  Row,
  SegmentedControl,
  Stepper,
  Text,
} from '../../../../shared/components';
import { FormatEmblem } from '../FormatEmblem';
import type { FieldGroupProps } from './fieldGroup';

const FORMATS = ['league', 'knockout', 'mixed'] as const;

function FormatField({ values, onChange }: FieldGroupProps): ReactElement {
  const { t } = useTranslation('tournaments');
  return (
    <Field label={t('form.format')}>
      <View role="radiogroup" aria-label={t('form.format')}>
        <CardList>
          {FORMATS.map(format => {
            const isSelected = format === values.format;
            return (
              <Pressable
                key={format}
                role="radio"
                label={t(`format.${format}`)}
                aria-checked={isSelected}
                onPress={() => onChange({ format })}
              >
                <Row gap="md" padding="md">
                  <FormatEmblem format={format} />
                  <Column flex gap="xxs">
                    <Text variant="bodyStrong">{t(`format.${format}`)}</Text>
                    <Text variant="caption" color="textSecondary">
                      {t(`formatDescription.${format}`)}
                    </Text>
                  </Column>
                  <Icon
                    name={isSelected ? 'check-circle' : 'circle-outline'}
                    color={isSelected ? 'primary' : 'textSecondary'}
                  />
                </Row>
              </Pressable>
            );
          })}
        </CardList>
      </View>
    </Field>
  );
}

export function StructureFields({
  values,
  onChange,
  entrantCount,
}: FieldGroupProps & { entrantCount: number }): ReactElement {
  const { t } = useTranslation('tournaments');
  const hasTable = values.format !== 'knockout';
  return (
    <>
      <FormatField values={values} onChange={onChange} />
      <Card gap="md">
        <Stepper
          label={t('form.teamCount')}
          min={Math.max(TEAM_COUNT_RANGE.min, entrantCount)}
          max={TEAM_COUNT_RANGE.max}
          value={values.teamCount}
          onChange={teamCount => onChange({ teamCount })}
        />
        {values.format === 'mixed' && (
          <Stepper
            label={t('form.groupsCount')}
            min={GROUPS_COUNT_RANGE.min}
            max={getMaxGroupsCount(values.teamCount)}
            value={values.groupsCount}
            onChange={groupsCount => onChange({ groupsCount })}
          />
        )}
        {hasTable && (
          <>
            <Stepper
              label={t('form.pointsWin')}
              {...POINTS_WIN_RANGE}
              value={values.pointsWin}
              onChange={pointsWin => onChange({ pointsWin })}
            />
            <Stepper
              label={t('form.pointsDraw')}
              min={POINTS_DRAW_RANGE.min}
              max={values.pointsWin - 1}
              value={values.pointsDraw}
              onChange={pointsDraw => onChange({ pointsDraw })}
            />
          </>
        )}
      </Card>
      {hasTable && (
        <Field label={t('form.legs')}>
          <SegmentedControl
            label={t('form.legs')}
            options={[
              { value: 1, label: t('form.oneLeg') },
              { value: 2, label: t('form.twoLegs') },
            ]}
            value={values.legs}
            onChange={legs => onChange({ legs })}
          />
        </Field>
      )}
    </>
  );
}
