create index catches_public_by_water on catches (water_id, caught_at, species) where visibility = 'public' and status = 'published';
