import '@mantine/charts/styles.css';
import { ratings } from '@insurance/domain/feedback';
import { LineChart } from '@mantine/charts';
import { Grid, Group, Progress, Stack, Text, VisuallyHidden } from '@mantine/core';
import type { Schemas } from '../../services';
import { Panel, showCount, showDate } from '../../ui';

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

/** From how many ratings of 1 to 5 there are. Null when there are none. */
function averageOf(counts: number[]) {
  const points = sum(counts.map((count, index) => count * (index + 1)));
  return points === 0 ? null : Math.round((10 * points) / sum(counts)) / 10;
}

export function Ratings({ weeks }: { weeks: Schemas['RatingsWeek'][] }) {
  const totals = ratings.map((_, index) => sum(weeks.map(({ counts }) => counts[index] ?? 0)));
  const points = weeks.map(({ weekOf, counts }) => ({
    week: showDate(weekOf),
    Average: averageOf(counts),
  }));

  return (
    <Grid>
      <Grid.Col span={{ base: 12, md: 4 }} display="grid">
        <Overall counts={totals} />
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 8 }}>
        <Panel title="Average rating by week">
          <LineChart
            aria-hidden
            accessibilityLayer={false}
            h={200}
            data={points}
            dataKey="week"
            series={[{ name: 'Average', color: 'var(--accent)' }]}
            curveType="linear"
            gridColor="var(--line)"
            textColor="var(--muted)"
            yAxisProps={{ domain: [1, 5], ticks: [...ratings], width: 24, padding: { top: 8 } }}
            xAxisProps={{
              minTickGap: 32,
              tickFormatter: (week: string) => week.replace(/,.*/, ''),
            }}
          />
          <VisuallyHidden component="ul">
            {points.map(({ week, Average }) => (
              <li key={week}>{`Week of ${week}: ${Average ?? 'no ratings'}`}</li>
            ))}
          </VisuallyHidden>
        </Panel>
      </Grid.Col>
    </Grid>
  );
}

function Overall({ counts }: { counts: number[] }) {
  const total = sum(counts);
  return (
    <Panel title="Over the period">
      <Group gap="xs" align="baseline">
        <Text fz={36} fw={700} lh={1.1}>
          {averageOf(counts)?.toFixed(1) ?? '–'}
        </Text>
        <Text c="dimmed">
          out of 5, from {showCount(total)} {total === 1 ? 'rating' : 'ratings'}
        </Text>
      </Group>
      <Stack gap={8}>
        {ratings.toReversed().map((stars) => {
          const count = counts[stars - 1] ?? 0;
          return (
            <Group key={stars} gap="xs" wrap="nowrap">
              <Text w={28}>{stars} ★</Text>
              <Progress
                aria-hidden
                flex={1}
                color="var(--accent)"
                value={total && (100 * count) / total}
              />
              <Text miw={28} ta="right" c="dimmed">
                {showCount(count)}
              </Text>
            </Group>
          );
        })}
      </Stack>
    </Panel>
  );
}
