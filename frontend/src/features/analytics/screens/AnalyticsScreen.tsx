import { router } from 'expo-router';

import type { Schemas } from '@/api/types';
import { QueryScreen } from '@/components/QueryScreen';
import { SectionHeader } from '@/components/SectionHeader';
import { Spinner } from '@/components/Spinner';
import { formatShortDate } from '@/lib/dates';

import { ChartCard } from '../components/ChartCard';
import { CourseRow } from '../components/CourseRow';
import { FigureTiles } from '../components/FigureTiles';
import { PercentBarChart } from '../components/PercentBarChart';
import { ReportSkeleton } from '../components/ReportSkeleton';
import { TrendCard } from '../components/TrendCard';
import { formatPercent } from '../labels';
import { openRoomBookings } from '../navigation';
import { useReport } from '../queries';
import { usePeriod } from '../usePeriod';

type ReportProps = { report: Schemas['AnalyticsReport'] };

function UtilisationCard({ report: { rooms, utilisationPercent, trend } }: ReportProps) {
  if (rooms.length === 0) {
    const action = { label: 'Add a room', onPress: () => router.push('/admin/spaces') };
    return <ChartCard title="Room utilisation" subtitle="No rooms yet" action={action} />;
  }
  const days = trend.length;
  const bars = rooms.map((room) => ({
    id: room.id,
    label: room.name,
    percent: room.percent,
    onPress: () => openRoomBookings(room, days),
  }));
  return (
    <ChartCard
      title="Room utilisation"
      subtitle={`${formatPercent(utilisationPercent)} across all rooms`}
      action={{
        label: 'See all',
        accessibilityLabel: 'See all rooms',
        onPress: () => router.push(`/admin/analytics/rooms?days=${days}`),
      }}
    >
      <PercentBarChart bars={bars} />
    </ChartCard>
  );
}

function CompletionCard({ report: { courses, trend } }: ReportProps) {
  if (courses.length === 0) {
    const action = { label: 'Add a course', onPress: () => router.push('/admin/courses') };
    return (
      <ChartCard title="Training completion" subtitle="No published courses yet" action={action} />
    );
  }
  return (
    <ChartCard
      title="Training completion"
      action={{
        label: 'See all',
        accessibilityLabel: 'See all courses',
        onPress: () => router.push(`/admin/analytics/courses?days=${trend.length}`),
      }}
    >
      {courses.map((course) => (
        <CourseRow key={course.id} course={course} />
      ))}
    </ChartCard>
  );
}

export function AnalyticsScreen() {
  const { days, periodControl } = usePeriod();
  const query = useReport(days);
  const { data } = query;
  return (
    <QueryScreen
      title="Analytics"
      subtitle={data && `${formatShortDate(data.startDate)} – ${formatShortDate(data.endDate)}`}
      actions={query.isPlaceholderData && <Spinner />}
      toolbar={periodControl}
      query={query}
      skeleton={<ReportSkeleton />}
    >
      {(report) => (
        <>
          <FigureTiles report={report} />
          <UtilisationCard report={report} />
          <SectionHeader title="Trends" />
          <TrendCard trend={report.trend} />
          <CompletionCard report={report} />
        </>
      )}
    </QueryScreen>
  );
}
