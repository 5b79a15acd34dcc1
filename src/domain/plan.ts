export const FREE_ITEM_LIMIT = 5;

export interface Plan {
  premiumActive: boolean;
  itemCount: number;
}

export function canCreateItem({ premiumActive, itemCount }: Plan): boolean {
  return premiumActive || itemCount < FREE_ITEM_LIMIT;
}
