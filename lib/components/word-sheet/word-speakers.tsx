import { useTranslation } from "react-i18next";
import { useIsPlayable } from "@/lib/audio/player";
import { SpeakerButton } from "../audio/speaker-button";

/** Replays a word, slowly or at the learner's own speed. */
export function WordSpeakers({ url }: { url: string | undefined }) {
  const { t } = useTranslation();
  return (
    <>
      {useIsPlayable(url) && <SpeakerButton slow url={url} label={t("wordSheet.playSlowly")} />}
      <SpeakerButton url={url} label={t("wordSheet.playWord")} />
    </>
  );
}
