import { space, type ToneName } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { useT } from '../i18n';
import { Button } from './Button';
import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Message {
  icon: IconName;
  tone?: ToneName;
  title: string;
  text: string;
}

export function Dialog({
  icon,
  tone = 'brand',
  title,
  text,
  onClose,
  children,
}: Message & { onClose?: () => void; children: ReactNode }): ReactNode {
  return (
    <Overlay label={title} place="center" onClose={onClose}>
      <Card style={{ margin: space.xl, gap: space.lg }}>
        <Column gap="sm" align="center">
          <IconDisc name={icon} tone={tone} size={56} />
          <Text role="heading" size="heading" isCentered>
            {title}
          </Text>
          <Text size="small" ink="textSoft" isCentered>
            {text}
          </Text>
        </Column>
        <Row>{children}</Row>
      </Card>
    </Overlay>
  );
}

interface Question extends Message {
  confirmLabel: string;
  onConfirm: () => void;
}

const useQuestion = create<{ question: Question | null }>(() => ({ question: null }));

export function askToConfirm(question: Question): void {
  useQuestion.setState({ question });
}

export function ConfirmHost(): ReactNode {
  const t = useT();
  const { question } = useQuestion();
  if (!question) return null;

  const close = (): void => useQuestion.setState({ question: null });
  return (
    <Dialog {...question} onClose={close}>
      <Button flex={1} look="outlined" label={t('common.cancel')} onPress={close} />
      <Button
        flex={1}
        look={question.tone === 'danger' ? 'danger' : 'main'}
        label={question.confirmLabel}
        onPress={() => {
          close();
          question.onConfirm();
        }}
      />
    </Dialog>
  );
}
