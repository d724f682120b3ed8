import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Row } from "../Row";
import { useTheme } from "../useTheme";

export function LinkRow(props) {
  const palette = useTheme();
  return (
    <Row {...props}>
      <ChevronRight size={20} color={palette.secondaryText} />
    </Row>
  );
}
