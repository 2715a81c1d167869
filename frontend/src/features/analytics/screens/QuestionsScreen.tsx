import { UsageList } from '../components/UsageList';
import { useQuestions } from '../queries';
import { usePeriod } from '../usePeriod';

export function QuestionsScreen() {
  const { days, periodControl } = usePeriod();
  return <UsageList title="AI questions" toolbar={periodControl} list={useQuestions(days)} />;
}
