import { RouteForm } from '../components/RouteForm';

export function NewRouteScreen() {
  return <RouteForm title="New route" />;
}
