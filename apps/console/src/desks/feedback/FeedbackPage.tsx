import { feedbackTopics, ratings } from '@insurance/domain/feedback';
import { Group, NativeSelect, Text } from '@mantine/core';
import { useQuery, keepPreviousData } from '@tanstack/react-query';
import { Star } from 'lucide-react';
import { api, unwrap, usePages, useUrlChoice, type Schemas } from '../../services';
import { Choice, Loaded, Page, PagedTable, showInstant, showName, type Column } from '../../ui';
import { Ratings } from './Ratings';

function Stars({ rating }: { rating: number }) {
  return (
    <Group gap={1} wrap="nowrap" h={20} role="img" aria-label={`${rating} out of 5`}>
      {ratings.map((star) => (
        <Star
          key={star}
          size={14}
          color={star <= rating ? 'var(--accent)' : 'var(--lineStrong)'}
          fill={star <= rating ? 'var(--accent)' : 'none'}
        />
      ))}
    </Group>
  );
}

const columns: Column<Schemas['StaffFeedback']>[] = [
  { title: 'Rating', cell: ({ rating }) => <Stars rating={rating} /> },
  { title: 'Topic', cell: ({ topic }) => showName(topic) },
  {
    title: 'Comment',
    cell: ({ comment }) => (
      <Text
        maw={560}
        c={comment ? undefined : 'dimmed'}
        style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
      >
        {comment || 'No comment'}
      </Text>
    ),
  },
  {
    title: 'From',
    cell: ({ customerName, customerId }) =>
      customerName ? (
        <>
          {customerName}
          <Text c="dimmed">{customerId}</Text>
        </>
      ) : (
        <Text c="dimmed">No account</Text>
      ),
  },
  { title: 'Time', noWrap: true, cell: ({ createdAt }) => showInstant(createdAt) },
];

const topicOptions = [
  { value: 'all', label: 'All topics' },
  ...feedbackTopics.map((value) => ({ value, label: showName(value) })),
];
const periods = { '13': '3 months', '26': '6 months', '52': '1 year' };
const starLabels = {
  all: 'All ratings',
  ...Object.fromEntries(ratings.map((stars) => [`${stars}-stars`, `${stars} ★`])),
};

export default function FeedbackPage() {
  const [weeks, setWeeks] = useUrlChoice('weeks', ['26', '13', '52']);
  const [shownTopic, setTopic] = useUrlChoice<string>('topic', ['all', ...feedbackTopics]);
  const [stars, setStars] = useUrlChoice<string>('rating', ['all', ...Object.keys(starLabels)]);
  const topic = shownTopic === 'all' ? undefined : shownTopic;
  const rating = parseInt(stars) || undefined;

  const byWeek = useQuery({
    queryKey: ['ratings', weeks, topic],
    queryFn: () =>
      unwrap(
        api.GET('/staff/feedback/ratings', { params: { query: { weeks: Number(weeks), topic } } }),
      ),
    placeholderData: keepPreviousData,
  });
  const pages = usePages(['feedback', topic, rating], (cursor) =>
    unwrap(api.GET('/staff/feedback', { params: { query: { topic, rating, cursor } } })),
  );

  const filters = (
    <>
      <NativeSelect
        aria-label="Topic"
        data={topicOptions}
        value={shownTopic}
        onChange={({ target }) => setTopic(target.value)}
      />
      <Choice label="Period" labels={periods} value={weeks} onChange={setWeeks} />
    </>
  );

  return (
    <Page title="Feedback" about="What customers say in the app." actions={filters}>
      <Loaded query={byWeek}>{(tallies) => <Ratings weeks={tallies} />}</Loaded>
      <Choice<string> label="Rating" labels={starLabels} value={stars} onChange={setStars} />
      <PagedTable label="Feedback" pages={pages} columns={columns} empty="No feedback matches." />
    </Page>
  );
}
