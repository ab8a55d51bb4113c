import type { ListingCard } from '@qaris/contract';
import type { SpecKey } from '@qaris/market';
import { radius, space } from '@qaris/tokens';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { cityName, factLine, timeAgo, useT } from '@/shared/i18n';
import { styleHook } from '@/shared/theme';
import { Column, Icon, Row, Text } from '@/shared/ui';
import { specText } from '../model/wording';
import { ListingPills } from './ListingPills';
import { Price } from './Price';

const HEADLINE_SPECS: SpecKey[] = ['make', 'year', 'capacityTons', 'condition'];

/** A listing at a glance: the inside of its card. */
export function ListingRow({
  listing,
}: {
  listing: Omit<ListingCard, 'id' | 'ownerId'>;
}): ReactNode {
  useT();
  const styles = useStyles();
  const facts =
    listing.route ?? factLine(...HEADLINE_SPECS.map((key) => specText(listing.specs, key)));
  return (
    <Row gap="md" align="stretch" style={styles.row}>
      <Column style={styles.cover}>
        <Image
          source={listing.thumbnailUrl}
          recyclingKey={listing.thumbnailUrl}
          cachePolicy="memory-disk"
          accessibilityLabel=""
          style={styles.photo}
        />
        {listing.photoCount > 1 && (
          <Row aria-hidden gap="xs" style={styles.count}>
            <Icon name="images" size={11} ink="onAction" />
            <Text size="caption" ink="onAction">
              {listing.photoCount}
            </Text>
          </Row>
        )}
      </Column>
      <Column fills style={styles.words}>
        <Column style={styles.pills}>
          <ListingPills listing={listing} />
        </Column>
        <Text size="small" weight="semibold" numberOfLines={2} isQuoted>
          {listing.title}
        </Text>
        {facts !== '' && (
          <Text size="caption" ink="textSoft" numberOfLines={1} isQuoted={Boolean(listing.route)}>
            {facts}
          </Text>
        )}
        <Price listing={listing} />
        <Text size="caption" ink="textFaint" numberOfLines={1}>
          {factLine(cityName(listing.city), timeAgo(listing.createdAt))}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = styleHook((colors) => ({
  row: { padding: space.sm },
  cover: {
    width: '38%',
    minHeight: 120,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
  photo: { flex: 1 },
  count: {
    position: 'absolute',
    bottom: space.xs,
    start: space.xs,
    paddingHorizontal: 6,
    borderRadius: radius.tile,
    backgroundColor: colors.scrim,
  },
  // Leaves the corner free for a button.
  pills: { paddingEnd: space.xl },
  words: { justifyContent: 'space-between', gap: 2 },
}));
