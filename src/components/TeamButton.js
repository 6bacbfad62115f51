import { getShirtColour, getTeamName } from '../match/teams';
import { OptionTile } from './OptionTile';
import { ShirtIcon } from './ShirtIcon';

export function TeamButton({ match, team, ...tileProps }) {
  return (
    <OptionTile
      label={getTeamName(match, team)}
      picture={<ShirtIcon colour={getShirtColour(match, team)} size={44} />}
      {...tileProps}
    />
  );
}
