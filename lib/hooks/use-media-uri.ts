import { useQuery } from "@tanstack/react-query";
import { useLearner } from "./use-learner";

/** Undefined while the file is not on the phone. */
export function useMediaUri(url: string): string | undefined {
  const { media } = useLearner();
  return useQuery({
    queryKey: [["content"], "mediaUri", url],
    queryFn: () => media.open(url),
    initialData: () => media.opened(url),
  }).data;
}
