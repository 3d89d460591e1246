import { useEffect, useState } from "react";
import { onReconnect } from "@/lib/platform/reconnect";
import { recordProblem } from "@/lib/problem-log";
import { useLearner } from "./use-learner";

/** Undefined while the file is not on the phone. It comes as soon as the file does. */
export function useMediaUri(url: string): string | undefined {
  const { media } = useLearner();
  const [shown, setShown] = useState<{ url: string; uri: string }>();

  useEffect(() => {
    let wanted = true;
    function open() {
      media.open(url).then((uri) => wanted && setShown({ url, uri }), recordProblem);
    }
    const unsubscribers = [onReconnect(open), media.onStored((stored) => stored === url && open())];
    open();
    return () => {
      wanted = false;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [media, url]);

  return shown?.url === url ? shown.uri : media.opened(url);
}
