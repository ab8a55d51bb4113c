import type { ComponentProps, ReactNode } from 'react';
import { cn } from '../lib/cn';

export function Card({ className, ...props }: ComponentProps<'div'>): ReactNode {
  return <div className={cn('rounded-card border bg-card shadow-card', className)} {...props} />;
}
