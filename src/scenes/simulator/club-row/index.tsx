import {ClubPicker} from '@/components/ClubPicker';
import {useClubRowViewModel} from './useClubRowViewModel';

export function ClubRow() {
  const {clubId, onChangeClub} = useClubRowViewModel();
  return <ClubPicker clubId={clubId} onChange={onChangeClub} />;
}
