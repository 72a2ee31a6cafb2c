import {ResultCard} from './ResultCard';
import {useResultCardViewModel} from './useResultCardViewModel';

interface CurrentResultCardProps {
  textWidth: number;
}

export function CurrentResultCard({textWidth}: CurrentResultCardProps) {
  const {shot, units, fontScale} = useResultCardViewModel();
  return (
    <ResultCard
      shot={shot}
      units={units}
      textWidth={textWidth}
      fontScale={fontScale}
    />
  );
}
