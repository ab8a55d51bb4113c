import { ACCOUNT_DELETION } from '@qaris/market';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommissions } from '@/entities/commission';
import { endSession } from '@/entities/session';
import { api, useRefetchOnReturn } from '@/shared/api';
import { useDevice } from '@/shared/device';
import { exactSar, useT } from '@/shared/i18n';
import {
  ActionBar,
  askToConfirm,
  Awaiting,
  Body,
  Button,
  Card,
  PolicyClauses,
  Row,
  showToast,
  Text,
} from '@/shared/ui';
import { useDownloadData } from '../api/use-download-data';

export function DeleteAccount({ onDeleted }: { onDeleted: () => void }): ReactNode {
  const t = useT();
  const device = useDevice();
  const { result: commissions } = useCommissions();
  useRefetchOnReturn('commissions');
  const download = useDownloadData();
  const remove = useMutation({
    mutationFn: () => api.deleteAccount(),
    async onSuccess() {
      onDeleted();
      await endSession(device);
      showToast(t('leaving.deleted'));
    },
  });
  if (!commissions.data) return <Awaiting query={commissions} />;

  const unpaid = commissions.data.filter(({ status }) => status !== 'paid');
  const ask = (): void =>
    askToConfirm({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('leaving.question'),
      text: t('leaving.hint'),
      confirmLabel: t('common.delete'),
      onConfirm: remove.mutate,
    });
  return (
    <>
      <Body>
        {unpaid.length > 0 && (
          <Card tone="brand">
            <Text size="small">{t('leaving.owes')}</Text>
            {unpaid.map(({ id, amountSar }) => (
              <Row key={id} spreads wraps>
                <Text size="heading">{exactSar(amountSar)}</Text>
                <Button
                  isSmall
                  icon="card-outline"
                  label={t('payment.pay')}
                  onPress={() => router.push(`/commission/${id}?pay=now`)}
                />
              </Row>
            ))}
          </Card>
        )}
        <Card>
          <PolicyClauses policy={ACCOUNT_DELETION} />
        </Card>
        <Button
          look="outlined"
          icon="download-outline"
          label={t('leaving.download')}
          isBusy={download.isPending}
          onPress={download.mutate}
        />
      </Body>
      <ActionBar>
        <Button
          flex={1}
          look="danger"
          label={t('leaving.delete')}
          isBusy={remove.isPending}
          onPress={ask}
        />
      </ActionBar>
    </>
  );
}
