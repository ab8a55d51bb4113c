import { LISTING_LIMITS, ListingDetails, type Listing, type TypedDetails } from '@qaris/contract';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { ListingRow } from '@/entities/listing';
import { FormText } from '@/shared/form';
import { useT } from '@/shared/i18n';
import { Card, Notice, Section } from '@/shared/ui';
import type { DraftPhoto } from '../model/drafts';
import { visibleValues } from '../model/use-draft-form';
import { usePhotoUri } from '../model/use-photo-uri';
import { GenerateButton } from './GenerateButton';

export function DescriptionStep({
  photos,
  listing,
}: {
  photos: DraftPhoto[];
  listing?: Listing;
}): ReactNode {
  const t = useT();
  const { getValues } = useFormContext<TypedDetails>();
  const details = ListingDetails.safeParse({
    ...visibleValues(getValues(), listing),
    description: '',
  }).data;
  return (
    <>
      <FormText
        name="description"
        label={t('post.description')}
        placeholder={t('post.descriptionPlaceholder')}
        bounds={{ max: LISTING_LIMITS.description }}
        multiline
        isOptional
      />
      {details && <GenerateButton details={details} />}
      {details && photos[0] && (
        <Section title={t('post.preview')}>
          <Preview details={details} cover={photos[0]} photoCount={photos.length} />
        </Section>
      )}
      <Notice text={t('post.commission')} />
    </>
  );
}

function Preview({
  details,
  cover,
  photoCount,
}: {
  details: ListingDetails;
  cover: DraftPhoto;
  photoCount: number;
}): ReactNode {
  const thumbnailUrl = usePhotoUri(cover) ?? '';
  const [createdAt] = useState(() => new Date().toISOString());
  return (
    <Card style={{ padding: 0 }}>
      <ListingRow
        listing={{
          ...details,
          thumbnailUrl,
          photoCount,
          createdAt,
          status: 'active',
          hiddenReason: null,
        }}
      />
    </Card>
  );
}
