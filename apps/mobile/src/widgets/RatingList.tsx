import type { Rating } from '@qaris/contract';
import type { ReactNode } from 'react';
import { PersonLine, useRatings } from '@/entities/person';
import { useUserId } from '@/entities/session';
import { ReportAction } from '@/features/report';
import { timeAgo, useT } from '@/shared/i18n';
import { Card, Icon, MoreMenu, PagedList, Row, Text } from '@/shared/ui';

export function RatingList({ userId, header }: { userId: string; header: ReactNode }): ReactNode {
  const t = useT();
  return (
    <PagedList
      query={useRatings(userId)}
      header={header}
      renderItem={(rating) => <RatingCard rating={rating} />}
      empty={{ icon: 'star-outline', title: t('rating.empty'), hint: t('rating.earned') }}
    />
  );
}

function RatingCard({
  rating: { id, rater, stars, comment, ratedAt },
}: {
  rating: Rating;
}): ReactNode {
  const t = useT();
  const isMine = useUserId() === rater.id;
  return (
    <Card>
      <PersonLine person={rater} detail={timeAgo(ratedAt)}>
        {!isMine && (
          <MoreMenu>
            <ReportAction targetType="rating" targetId={id} />
          </MoreMenu>
        )}
      </PersonLine>
      <Row gap="xs" accessible role="img" aria-label={t('rating.stars', { stars })}>
        {[1, 2, 3, 4, 5].map((star) => (
          <Icon key={star} name={star <= stars ? 'star' : 'star-outline'} size={16} ink="brand" />
        ))}
      </Row>
      {comment && (
        <Text size="small" ink="textSoft" isQuoted>
          {comment}
        </Text>
      )}
    </Card>
  );
}
