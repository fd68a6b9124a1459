import { TextInput } from 'react-native';

/** Takes a day as text: `fillIn('Day', '2025-04-01')`. */
export function DayPicker({ day, onChange }) {
  return <TextInput aria-label="Day" value={day} onChangeText={onChange} />;
}
