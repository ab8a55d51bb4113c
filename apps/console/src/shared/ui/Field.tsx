import { useId, type ReactNode } from 'react';

export const INPUT_CLASSES =
  'block min-h-field w-full rounded-control border border-outline bg-card px-3 py-2 text-body -outline-offset-1 placeholder:text-text-faint aria-invalid:border-danger-ink';

interface ControlProps {
  id: string;
  className: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

interface Props {
  label: string;
  error?: string;
  hint?: ReactNode;
  children: (control: ControlProps) => ReactNode;
}

export function Field({ label, error, hint, children }: Props): ReactNode {
  const id = useId();
  return (
    <div className="space-y-2">
      <label htmlFor={id} className="block font-semibold">
        {label}
      </label>
      {children({
        id,
        className: INPUT_CLASSES,
        'aria-invalid': Boolean(error),
        'aria-describedby': `${id}-notes`,
      })}
      <div id={`${id}-notes`} className="space-y-2">
        {error && (
          <p role="alert" className="text-danger-ink">
            {error}
          </p>
        )}
        {hint}
      </div>
    </div>
  );
}
