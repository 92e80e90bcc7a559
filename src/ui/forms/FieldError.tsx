import { Typography } from '@/ui/components/Typography';

/** The validation message of a field that is not a single text input. */
export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Typography variant="detail" color="error" role="alert" aria-live="polite">
      {message}
    </Typography>
  );
}
