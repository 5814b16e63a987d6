import { useTranslation } from 'react-i18next';

import { useLocale } from '../contexts/LocaleContext';
import { useRecords } from '../contexts/RecordsContext';
import { getMembers, getOrderedWeekdays, type MissionFields } from '../domain';

type MissionSummary = Pick<MissionFields, 'points' | 'audience' | 'memberIds' | 'weekdays'>;

const MIN_RANGE_LENGTH = 3;

/** The returned function gives text such as "+5 · Children · Mon–Fri". */
export function useMissionFormatter(): (mission: MissionSummary) => string {
  const { t } = useTranslation();
  const { firstWeekday, formatWeekday } = useLocale();
  const members = getMembers(useRecords());

  function formatAudience({ audience, memberIds }: MissionSummary): string {
    if (audience !== 'members') return t(`missions.audiences.${audience}`);
    const names = members.filter(({ id }) => memberIds.includes(id)).map(({ name }) => name);
    return names.join(', ') || t('missions.nobody');
  }

  function formatWeekdays({ weekdays }: MissionSummary): string {
    const week = getOrderedWeekdays(firstWeekday);
    const isListed = (weekday: number): boolean => weekdays.includes(weekday);
    if (week.every(isListed)) return t('missions.everyDay');

    const names = week.filter(isListed).map((weekday) => formatWeekday(weekday, 'short'));
    const isContiguous =
      week.findLastIndex(isListed) - week.findIndex(isListed) + 1 === names.length;
    return isContiguous && names.length >= MIN_RANGE_LENGTH
      ? `${names[0]}–${names.at(-1)}`
      : names.join(', ');
  }

  return (mission) =>
    `+${mission.points} · ${formatAudience(mission)} · ${formatWeekdays(mission)}`;
}
