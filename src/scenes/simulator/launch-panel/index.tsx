import {Panel} from '@/components/Panel';
import type {InputName} from '@/types/shot';
import {InputRow} from './InputRow';
import {styles} from './styles';

const LAUNCH_INPUT_NAMES: InputName[] = [
  'loftDeg',
  'attackDeg',
  'ballSpeedMph',
  'spinRpm',
];

export function LaunchPanel() {
  return (
    <Panel style={styles.panel}>
      {LAUNCH_INPUT_NAMES.map(name => (
        <InputRow key={name} name={name} />
      ))}
    </Panel>
  );
}
