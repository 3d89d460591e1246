import { Image, type ImageProps } from "expo-image";
import { useLearner } from "@/lib/hooks/use-learner";
import { useMediaUri } from "@/lib/hooks/use-media-uri";
import { recordProblem } from "@/lib/problem-log";

interface StoredImageProps extends Omit<ImageProps, "source"> {
  url: string;
  /** Empty when the picture only decorates, or must not be described. */
  label: string;
}

/** A published picture, from the phone's own copy. It keeps its place while that downloads. */
export function StoredImage({ url, label, ...props }: StoredImageProps) {
  const { media } = useLearner();
  const uri = useMediaUri(url);
  return (
    <Image
      source={uri}
      recyclingKey={url}
      cachePolicy="memory"
      contentFit="contain"
      accessible={label !== ""}
      accessibilityLabel={label}
      onError={() => void media.repair(url).catch(recordProblem)}
      {...props}
    />
  );
}
