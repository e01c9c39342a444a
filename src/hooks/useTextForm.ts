import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export interface TextFormInput {
  text: string;
}

/** A form of one text field. On submit, `text` is the value that `schema` made from the input. */
export function useTextForm<Value>(
  schema: z.ZodType<Value, string>,
  initialText: string,
): UseFormReturn<TextFormInput, unknown, { text: Value }> {
  return useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
}
