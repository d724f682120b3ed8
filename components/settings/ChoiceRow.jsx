import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { Card } from "../Card";
import { Dialog } from "../Dialog";
import { Row } from "../Row";
import { useServices, useSettings } from "../useServices";
import { useTheme } from "../useTheme";
import { LinkRow } from "./LinkRow";

/** Sets the setting `name` from a dialog. `options` maps each value to `{ title, caption }`. */
export function ChoiceRow({ name, title, options }) {
  const palette = useTheme();
  const { settingsStore } = useServices();
  const selectedValue = useSettings((settings) => settings[name]);
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value) {
    settingsStore.setState({ [name]: value });
    setIsOpen(false);
  }

  return (
    <>
      <LinkRow
        title={title}
        caption={options[selectedValue].title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={title} onCancel={() => setIsOpen(false)}>
          <Card role="radiogroup">
            {Object.entries(options).map(([value, option]) => (
              <Row
                key={value}
                role="radio"
                aria-checked={value === selectedValue}
                onPress={() => selectValue(value)}
                {...option}
              >
                {value === selectedValue && <Check size={24} color={palette.success} />}
              </Row>
            ))}
          </Card>
        </Dialog>
      )}
    </>
  );
}
