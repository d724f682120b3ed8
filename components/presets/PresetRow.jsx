import Bike from "lucide-react-native/icons/bike";
import Check from "lucide-react-native/icons/check";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import FastForward from "lucide-react-native/icons/fast-forward";
import Layers from "lucide-react-native/icons/layers";
import MoonStar from "lucide-react-native/icons/moon-star";
import MountainSnow from "lucide-react-native/icons/mountain-snow";
import Snail from "lucide-react-native/icons/snail";
import { MODE_ICONS } from "../modeIcons";
import { Row } from "../Row";
import { Spinner } from "../Spinner";
import { useTheme } from "../useTheme";

// The first pattern that matches the preset's name gives its icon.
const NAME_ICONS = [
  [/slo-mo/i, Snail],
  [/activity|action|bike/i, Bike],
  [/cinema/i, Clapperboard],
  [/night|star/i, MoonStar],
  [/burst/i, Layers],
  [/timewarp/i, FastForward],
  [/snow|powder|trail|outdoor/i, MountainSnow],
];

export function PresetRow({ preset, isActive, isLoading, ...props }) {
  const palette = useTheme();
  const icon =
    NAME_ICONS.find(([pattern]) => pattern.test(preset.name))?.[1] ?? MODE_ICONS[preset.mode];

  return (
    <Row
      role="radio"
      aria-checked={isActive}
      aria-busy={isLoading}
      icon={icon}
      title={preset.name}
      caption={preset.caption}
      {...props}
    >
      {isLoading && <Spinner />}
      {isActive && !isLoading && <Check size={24} color={palette.success} />}
    </Row>
  );
}
