import { SKILL_LEVELS } from '@desktide/shared/rules/skills';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState, Loading } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Progress } from '../../components/Progress';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';
import { levelWords } from '../../i18n/skillWords';
import { space } from '../../theme';

export function SkillList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const skills = useQuery(useJournal().skills.all);
  if (!skills) return <Loading />;
  if (skills.length === 0) {
    return (
      <EmptyState title={t('skill.empty.title')} text={t('skill.empty.text')}>
        <Button label={t('skill.empty.action')} onPress={() => navigation.navigate('Skill')} />
      </EmptyState>
    );
  }
  return (
    <RowCard>
      {skills.map((skill) => (
        <ListRow
          key={skill.id}
          title={skill.name}
          detail={levelWords(t, skill.level)}
          onPress={() => navigation.navigate('Skill', { id: skill.id })}
        >
          <View aria-hidden style={styles.level}>
            <Progress stepped label={skill.name} done={skill.level} total={SKILL_LEVELS.length} />
          </View>
        </ListRow>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({ level: { marginTop: space.sm, marginBottom: space.xs } });
