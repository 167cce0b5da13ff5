export interface PlantTables {
  plant_results: {
    id: string;
    farm_id: string;
    harvest_event_id: string;
    received_kg: number;
    gutted_kg: number;
    fillet_kg: number;
    rejects_kg: number;
    grade: string;
  };
}
