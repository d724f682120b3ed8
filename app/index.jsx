import { EmptyStart } from "../components/launch/EmptyStart";
import { Remote } from "../components/remote/Remote";
import { useSession } from "../components/useServices";

export default function HomeScreen() {
  return useSession() ? <Remote /> : <EmptyStart />;
}
