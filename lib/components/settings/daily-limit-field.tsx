import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DAILY_LIMIT, settingsSchema } from "@/domain/wire/learner";
import { IconButton } from "../ui/button";
import { Field } from "../ui/field";

const STEP = 10;

function parseLimit(text: string): number | undefined {
  return /^\d+$/.test(text.trim()) ? settingsSchema.shape.dailyLimit.safeParse(Number(text)).data : undefined;
}

export function DailyLimitField({ limit, onChange }: { limit: number; onChange: (limit: number) => void }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<{ text: string; limitBefore: number }>();
  const invalid = draft !== undefined && parseLimit(draft.text) === undefined;

  // Stored as it is typed, since Back can leave the screen with no blur. On the way to 250, 25 must not stick.
  function type(text: string) {
    const limitBefore = draft?.limitBefore ?? limit;
    setDraft({ text, limitBefore });
    const next = parseLimit(text) ?? limitBefore;
    if (next !== limit) onChange(next);
  }

  function stepTo(steps: number) {
    setDraft(undefined);
    onChange(steps * STEP);
  }

  return (
    <Field
      label={t("settings.dailyLimit")}
      error={invalid ? t("settings.dailyLimitRange", { ...DAILY_LIMIT, limit }) : undefined}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      value={draft?.text ?? String(limit)}
      onChangeText={type}
      onBlur={() => invalid || setDraft(undefined)}
      action={
        <>
          <IconButton
            icon="less"
            label={t("settings.lowerLimit")}
            disabled={limit <= DAILY_LIMIT.min}
            onPress={() => stepTo(Math.ceil(limit / STEP) - 1)}
          />
          <IconButton
            icon="more"
            label={t("settings.raiseLimit")}
            disabled={limit >= DAILY_LIMIT.max}
            onPress={() => stepTo(Math.floor(limit / STEP) + 1)}
          />
        </>
      }
    />
  );
}
