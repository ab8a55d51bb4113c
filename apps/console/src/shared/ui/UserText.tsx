import { formatUserText } from '@qaris/market';
import type { ReactNode } from 'react';
import { cn } from '../lib/cn';

interface Props {
  isOneLine?: boolean;
  className?: string;
  children: string;
}

/** What a person wrote. It runs in its own direction and cannot reorder the words around it. */
export function UserText({ isOneLine, className, children }: Props): ReactNode {
  return (
    <bdi
      className={cn(
        'block w-fit max-w-full',
        isOneLine ? 'truncate' : 'wrap-anywhere whitespace-pre-wrap [unicode-bidi:plaintext]',
        className,
      )}
    >
      {formatUserText(children)}
    </bdi>
  );
}
