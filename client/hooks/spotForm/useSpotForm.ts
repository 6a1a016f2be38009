import { zodResolver } from "@hookform/resolvers/zod";
import { type DefaultValues, useForm, type UseFormReturn } from "react-hook-form";

import { getValidationText } from "@/constants/text/validation";
import { spotFormSchema, type SpotFormValues } from "@/types/spot";

import { type FormSaving, useFormSaving } from "./useFormSaving";

interface SpotFormOptions<Result> {
  defaultValues: DefaultValues<SpotFormValues>;
  saveSpot: (values: SpotFormValues) => Promise<Result>;
  onSaved: (result: Result) => void;
}

export interface SpotFormState extends FormSaving {
  form: UseFormReturn<SpotFormValues>;
}

export function useSpotForm<Result>({
  defaultValues,
  saveSpot,
  onSaved,
}: SpotFormOptions<Result>): SpotFormState {
  const form = useForm<SpotFormValues>({
    defaultValues,
    resolver: zodResolver(spotFormSchema, { error: getValidationText }),
  });

  return { form, ...useFormSaving(form, saveSpot, onSaved) };
}
