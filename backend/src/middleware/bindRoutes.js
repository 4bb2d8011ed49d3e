/**
 * Pairs each entry of an area's contract with the controller function of the same name.
 * `guards` adds middleware by that name; it runs after sign-in and before validation.
 */
export function bindRoutes(contract, controller, guards = {}) {
  return Object.entries(contract).map(([name, route]) => {
    if (!controller[name]) throw new Error(`The route ${name} has no controller.`);
    return { ...route, name, guards: guards[name] ?? [], handle: controller[name] };
  });
}
